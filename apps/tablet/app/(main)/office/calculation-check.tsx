export { CalculationCheckScreen as default } from '../../../src/features/calculation-check/calculation-check-screen';
