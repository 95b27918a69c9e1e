import { createFormFields } from '../../../test/fixtures/createFormFields';
import { applyMatches, INITIAL_FILL_STATE, setFieldValue } from './fillState';

it('clears the other checkboxes of an exclusive group', () => {
  const fields = createFormFields(
    { name: 'single', exclusiveGroup: 'status', value: '1' },
    { name: 'married', exclusiveGroup: 'status' },
  );

  expect(setFieldValue(INITIAL_FILL_STATE, fields, fields[1], '2').changes).toEqual({
    single: '',
    married: '2',
  });
});

it('has no change after a field returns to its saved value', () => {
  const fields = createFormFields('Email');
  const state = applyMatches(INITIAL_FILL_STATE, [
    { field: fields[0], key: 'email', value: 'a@b.c' },
  ]);

  expect(setFieldValue(state, fields, fields[0], '')).toEqual({ changes: {}, autofilledNames: [] });
});
