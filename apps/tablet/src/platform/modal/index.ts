export { SystemModal as Modal } from './system-modal';
