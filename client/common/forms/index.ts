export { createOnce } from './createOnce';
export { DateField } from './DateField';
export { confirmDiscard, useDiscardGuard } from './discard';
export { DateControl, FormError, NumberControl, SelectControl, TextControl, ToggleControl } from './fields';
export { FormSheet } from './FormSheet';
export { showFormError, submitWith } from './submit';
export { useEditForm } from './useEditForm';
export { useSchemaForm } from './useSchemaForm';
