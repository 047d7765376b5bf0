// What picking a job type does to the surfaces.
import { mapValues, pick } from '../objects.js';
import { RATE_LABELS } from '../pricing/rateLabels.js';
import { nameOfMedia } from '../pricing/settings.js';
import { asTyped } from './fieldReaders.js';
import { choose } from './surfaceForm.js';
import { CHOICES, SURFACE_FIELDS } from '../pricing/surface.js';

/**
 * The first job type fills in whatever is not yet chosen. A later one makes all three choices afresh,
 * unless there are several surfaces, each of which was chosen for by hand.
 */
export function applyPreset(form, preset) {
  const presetId = preset.id ?? preset.jobType;
  if (presetId === form.presetId) return form;
  const replaces = form.jobType !== null && form.surfaces.length === 1;
  const surfaces = form.surfaces.map((surface) => {
    const open = CHOICES.filter((key) => key in preset && (replaces || surface[key] === null));
    return choose(surface, pick(preset, open));
  });
  return { ...form, jobType: preset.jobType, presetId, surfaces };
}

/** All that a preset can change on a surface. */
export const presetPart = (surface) => pick(surface, [...CHOICES, 'mediaName', 'adjusted']);

/** What a preset replaced on a surface, a line for each. */
export function presetEffects(before, after, settings) {
  return CHOICES.filter((key) => before[key] !== null && before[key] !== after[key]).map((key) => {
    const { label, write, picks } = SURFACE_FIELDS[key];
    const words = (surface) => write(surface[key], { mediaName: nameOfMedia(settings, surface) });
    const reset =
      picks in before.adjusted ? ` Your ${RATE_LABELS[picks].label.toLowerCase()} was reset.` : '';
    return `${label}: ${words(before)} is now ${words(after)}.${reset}`;
  });
}

/** The job rates that a preset adjusts, as they are typed. */
export const presetRates = (settings, presetId) =>
  mapValues(settings.preset[presetId]?.rates ?? {}, asTyped);
