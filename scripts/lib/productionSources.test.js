import { assertProductionSources } from './productionSources.js';

describe('assertProductionSources', () => {
  it.each(['/dev/fakes/device/push.js', 'dev/seed/index.js', 'test/support/clock.js'])(
    'rejects %s and names it',
    (path) => {
      expect(() => assertProductionSources('The bundle', [path])).toThrow(path);
    },
  );

  it('accepts the dev directory of a dependency', () => {
    const paths = ['/apps/mobile/index.js', '/node_modules/library/dev/index.js'];
    expect(() => assertProductionSources('The bundle', paths)).not.toThrow();
  });
});
