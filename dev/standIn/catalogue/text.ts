import { foldText } from '../../../contract/text';

export function slugify(text: string): string {
  return foldText(text).replaceAll(' ', '-');
}
