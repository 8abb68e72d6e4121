import {isHexColour} from '@exhibition/rules/colours';
import {localised} from '@exhibition/rules/languages';
import {isHttpsLink, tidyLink} from '@exhibition/rules/links';
import {STAND_FIELDS} from '@exhibition/rules/stands';

/** A function that gives those `fields` of a record. */
export const picking = fields => record =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

export const standValues = picking(STAND_FIELDS);

/** The stand as the form has it now. What is half typed shows as it was last saved. */
export function typedStand(draft, values) {
  const colour = field => (isHexColour(values[field]) ? values : draft)[field];
  const videoUrl = tidyLink(values.videoUrl ?? '');
  return {
    ...draft,
    ...values,
    companyName: values.companyName.trim() || draft.companyName,
    colorPrimary: colour('colorPrimary'),
    colorSecondary: colour('colorSecondary'),
    videoUrl: isHttpsLink(videoUrl) ? videoUrl : null,
  };
}

/** The stand with its description in the `language` being written, whatever the app's own is. */
export const inLanguage = (stand, language) => ({
  ...stand,
  description: localised(stand, 'description', language),
  translations: {},
});
