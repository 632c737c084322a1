import { setMassesForm } from '../setMassesForm';
import { toKg } from '../units';

const SET = { loadKg: 100, bodyMassKg: 81.25, includeBodyMass: true };

describe('correcting the masses of a set', () => {
  it('keeps a mass exactly when its field is left alone in another unit', () => {
    const { texts, schema } = setMassesForm(SET, 'lb');
    expect(texts).toEqual({ loadKg: '220.5', bodyMassKg: '179.1' });
    expect(schema.parse({ ...texts, bodyMassKg: '180' })).toEqual({
      loadKg: 100,
      bodyMassKg: toKg(180, 'lb'),
    });
    expect(schema.parse({ ...texts, loadKg: '135' }).bodyMassKg).toBe(81.25);
  });

  it('lets the body mass be emptied only where it does not count', () => {
    const emptied = { loadKg: '100', bodyMassKg: '' };
    expect(setMassesForm(SET, 'kg').schema.safeParse(emptied).error?.issues).toMatchObject([
      { path: ['bodyMassKg'], message: 'Enter a number from 20 to 250 kg.' },
    ]);
    const { schema } = setMassesForm({ ...SET, includeBodyMass: false }, 'kg');
    expect(schema.parse(emptied).bodyMassKg).toBeNull();
  });
});
