// What picking a job type does to the surfaces.
import { pick } from '../objects.js';
import { RATE_LABELS } from '../pricing/rateLabels.js';
import { nameOfMedia } from '../pricing/settings.js';
import { COMPLEXITIES, CONDITIONS } from '../trade.js';
import { choose } from './surfaceForm.js';
import { CHOICES, RATE_OF_CHOICE } from '../pricing/surface.js';

/**
 * The first job type fills in whatever is not yet chosen. A later one makes all three choices afresh,
 * unless there are several surfaces, each of which was chosen for by hand.
 */
export function applyPreset(form, preset) {
  if (preset.jobType === form.jobType) return form;
  const replaces = form.jobType !== null && form.surfaces.length === 1;
  const surfaces = form.surfaces.map((surface) => {
    const open = CHOICES.filter((key) => replaces || surface[key] === null);
    return choose(surface, pick(preset, open));
  });
  return { ...form, jobType: preset.jobType, surfaces };
}

/** All that a preset can change on a surface. */
export const presetPart = (surface) => pick(surface, [...CHOICES, 'mediaName', 'adjusted']);

/** What a preset replaced on a surface, a line for each. */
export function presetEffects(before, after, settings) {
  const words = {
    mediaTypeId: ['Media', (surface) => nameOfMedia(settings, surface)],
    condition: ['Condition', ({ condition }) => CONDITIONS[condition]],
    complexity: ['Complexity', ({ complexity }) => COMPLEXITIES[complexity]],
  };
  return CHOICES.filter((key) => before[key] !== null && before[key] !== after[key]).map((key) => {
    const [label, nameIn] = words[key];
    const rate = RATE_OF_CHOICE[key];
    const reset =
      rate in before.adjusted ? ` Your ${RATE_LABELS[rate].label.toLowerCase()} was reset.` : '';
    return `${label}: ${nameIn(before)} is now ${nameIn(after)}.${reset}`;
  });
}
