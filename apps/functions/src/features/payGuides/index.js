export { updatePayGuides } from './updatePayGuides.js';
