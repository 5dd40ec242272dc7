import { createDraft } from 'helpers/find-editor/draft';
import { validateDraft } from 'helpers/find-editor/validate-draft';
import { createFind } from '../../support/finds';

const find = createFind({ lat: 53.9812345678, foundAt: Date.UTC(2026, 8, 12, 6, 0, 41) });

function validateEdits(texts, fields) {
  const draft = createDraft(find, { isNew: false, isAtSecretPosition: false });
  return validateDraft({ ...draft, ...fields, texts: { ...draft.texts, ...texts } }, find.updatedAt);
}

describe('validateDraft', () => {
  it('keeps the exact values of unedited fields', () => expect(validateEdits({})).toEqual({ find }));

  it('clears accuracyM when a coordinate is edited', () =>
    expect(validateEdits({ lon: '27,5' }).find).toMatchObject({ lat: find.lat, lon: 27.5, accuracyM: null }));

  it('reads an edited date at the stored utcOffsetMinutes', () =>
    expect(validateEdits({ date: '1.9.26', time: '0:30' }).find.foundAt).toBe(Date.UTC(2026, 7, 31, 21, 30)));

  it('refuses tomorrow, and accepts any time of today', () => {
    const today = new Date(find.updatedAt).getDate();
    expect(validateEdits({ date: `${today + 1}.09.2026`, time: '00:01' })).toEqual({ errors: { date: 'future' } });
    expect(validateEdits({ date: `${today}.09.2026`, time: '23:59' }).errors).toBeUndefined();
  });

  it('reports every invalid field at once', () =>
    expect(
      validateEdits({ weight: '60000', date: '01.01.2030', lat: '95' }, { speciesId: null, notes: 'x'.repeat(5001) })
    ).toEqual({
      errors: { species: 'required', notes: 'tooLong', weight: 'range', date: 'future', lat: 'latRange' }
    }));
});
