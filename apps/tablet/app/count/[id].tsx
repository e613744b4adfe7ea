export { CounterScreen as default } from '../../src/features/counting/counter-screen';
