export { TemplatesScreen as default } from '../../../../src/features/templates/templates-screen';
