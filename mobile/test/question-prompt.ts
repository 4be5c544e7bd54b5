import { ID } from './launch-app';

export const QUESTION_PROMPT = {
  id: ID,
  text: 'Which layer has no vessels?',
  options: ['Epidermis', 'Dermis'],
  imageUrl: null,
  selectCount: 1,
  topic: 'Anatomy',
  lesson: null,
};
