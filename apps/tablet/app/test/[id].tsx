export { TestHub as default } from '../../src/features/hub/test-hub';
