// The settings of the whole guide.
import type { RecordShape } from './field';

export const GUIDE_SHAPE: RecordShape = {
  fields: [
    { key: 'name', label: 'Name of the guide', type: 'title', required: true },
    { key: 'state', label: 'State', type: 'title', required: true, hint: 'Its two-letter code.' },
    { key: 'timeZone', column: 'timeZone', label: 'Time zone', type: 'zone', required: true },
    { key: 'emergencyNumber', column: 'emergencyNumber', label: 'Emergency number', type: 'line', required: true },
    { key: 'sample', label: 'Tell visitors that the content is a sample', type: 'flag' },
  ],
  settle: ({ emergencyNumber }) =>
    /^\+?\d{3,15}$/.test(String(emergencyNumber)) ? undefined : { emergencyNumber: 'must be digits, such as 911.' },
};
