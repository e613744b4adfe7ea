export { StackableModal as Modal } from './stackable-modal';
