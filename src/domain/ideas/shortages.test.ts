import { buildData, TODAY } from '../../../test/builders';
import { buildGarment, buildPairingRule } from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import { suggestIdea, type IdeaRequest } from './suggestions';

const DEFAULT_REQUEST: IdeaRequest = { today: TODAY, weather: 'warm', occasionId: null };

const tee = buildGarment('Tee', 'tops');
const jeans = buildGarment('Jeans', 'bottoms');
const loafers = buildGarment('Loafers', 'shoes');

function getSuggestion(data: AppData, request: Partial<IdeaRequest> = {}) {
  return suggestIdea(data, { ...DEFAULT_REQUEST, ...request });
}

describe('with too few items', () => {
  it('lists every missing role', () => {
    expect(getSuggestion(buildData(), { weather: 'cold' }).shortage?.title).toBe(
      'You need a top, a bottom and a coat or jacket',
    );
  });

  it('names the category of the missing role', () => {
    expect(getSuggestion(buildData({ items: [tee] })).shortage).toMatchObject({
      title: 'You need a bottom',
      categoryId: 'bottoms',
    });
  });

  it('says when the missing role is in the laundry', () => {
    const data = buildData({ items: [tee, { ...jeans, isInLaundry: true }] });
    expect(getSuggestion(data).shortage?.message).toBe(
      'Yours for warm weather are in the laundry.',
    );
  });

  it('says when the missing role is for another season', () => {
    const data = buildData({ items: [tee, { ...jeans, seasons: ['winter'] }] });
    expect(getSuggestion(data).shortage?.message).toBe('None of yours is marked for summer.');
  });

  it('says when pairing rules reject every outfit', () => {
    const data = buildData({
      items: [tee, jeans],
      pairingRules: [buildPairingRule('Tee', 'Jeans')],
    });
    expect(getSuggestion(data).shortage?.title).toBe('Nothing goes together yet');
  });

  it('says why an idea has no shoes', () => {
    const data = buildData({ items: [tee, jeans, { ...loafers, isInLaundry: true }] });
    expect(getSuggestion(data).idea?.footwearNote).toMatch(/in the laundry/);
  });
});
