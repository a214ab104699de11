import { hashText } from '../../utils/hashText';

/** Returns the same option for an ID everywhere. Different `aspect` names choose independently. */
export function pickById<Option>(id: string, aspect: string, options: readonly Option[]): Option {
  return options[hashText(aspect + id) % options.length];
}
