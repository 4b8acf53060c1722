import { z } from 'zod';
import { MAX_TEMPLATE_BODY_LENGTH, MAX_TEMPLATE_HEADER_LENGTH } from '../../redux/api/generated/constants';
import { limits } from '../../redux/api/generated/limits';
import { formatCount } from '../../utils/text';
import { createTextSchema } from '../../utils/validation';
import { formatComponent } from './templateText';

const MAX_COMPONENT_LENGTHS = { header: MAX_TEMPLATE_HEADER_LENGTH, body: MAX_TEMPLATE_BODY_LENGTH };

const valueSchema = createTextSchema({ ...limits.TemplateValue.text, minLength: 1 }, 'Fill this in');

/** Returns the schema of the values by key. A rendered component that is too long is an error of its longest value. */
export function createTemplateSchema(template) {
  return z.record(z.string(), valueSchema).superRefine((values, context) => {
    for (const [component, maxLength] of Object.entries(MAX_COMPONENT_LENGTHS)) {
      // The server counts code points.
      const excessCount = [...formatComponent(template, component, values)].length - maxLength;
      const [longestParameter] = template.parameters
        .filter((parameter) => parameter.component === component)
        .sort((first, second) => values[second.key].length - values[first.key].length);
      if (excessCount > 0 && longestParameter) {
        const message = `Too long for WhatsApp. Remove ${formatCount(excessCount, 'character')}`;
        context.addIssue({ code: 'custom', path: [longestParameter.key], message });
      }
    }
  });
}
