import {
  buildData,
  buildOccasion,
  buildOutfit,
  buildWear,
  EARLIER,
  TODAY,
} from '../../../test/builders';
import { buildGarment } from '../../../test/wardrobeModel';
import type { AppData } from '../appData';
import { addDays } from '../dates';
import { suggestIdea, type IdeaRequest } from './suggestions';

const DEFAULT_REQUEST: IdeaRequest = { today: TODAY, weather: 'warm', occasionId: null };

const tee = buildGarment('Tee', 'tops');
const jeans = buildGarment('Jeans', 'bottoms');

function getSuggestion(data: AppData, request: Partial<IdeaRequest> = {}) {
  return suggestIdea(data, { ...DEFAULT_REQUEST, ...request });
}

describe('reasons', () => {
  function getReason(
    overrides: Partial<AppData>,
    request: Partial<IdeaRequest> = {},
  ): string | undefined {
    return getSuggestion(buildData({ items: [tee, jeans], ...overrides }), request).idea?.reason;
  }

  it('names a frequent pair and the time since it was worn', () => {
    const wears = [-44, -43, -42].map((offset) =>
      buildWear({ date: addDays(TODAY, offset), itemIds: ['Tee', 'Jeans'] }),
    );
    expect(getReason({ wears })).toBe(
      'You last wore Tee 6 weeks ago. You often wear Tee with Jeans.',
    );
  });

  it('ignores wears from more than two years ago', () => {
    const wears = [buildWear({ date: addDays(TODAY, -731), itemIds: ['Tee', 'Jeans'] })];
    expect(getReason({ wears })).toBe('Tee could do with an outing.');
  });

  it('names the occasion first', () => {
    const occasions = [buildOccasion({ id: 'work' })];
    const outfits = [
      buildOutfit({ itemIds: ['Tee', 'Jeans'], occasionId: 'work', createdAt: EARLIER }),
    ];
    expect(getReason({ occasions, outfits }, { occasionId: 'work' })).toBe(
      'Every piece is one you wear for Work. You pair Tee with Jeans in 1 saved outfit.',
    );
  });

  it('names the colours when there is no history', () => {
    const items = [
      { ...tee, colour: 'Red' },
      { ...jeans, colour: 'dark navy' },
    ];
    expect(getReason({ items })).toMatch(/^Red stands out against navy\./);
  });
});
