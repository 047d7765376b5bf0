import * as v from 'valibot';
import { yesOrNo } from '../../text/format.js';
import { flag, name, optionalText } from '../../schemas.js';

export const crew = {
  schema: v.looseObject({ name, phone: optionalText('phone'), active: flag(true) }),
  title: (member) => `Crew member ${member.name}`,
  labels: { name: ['Name'], phone: ['Phone'], active: ['Active', yesOrNo] },
};
