export { PumpBoard as default } from '../../src/features/sampling/pump-board';
