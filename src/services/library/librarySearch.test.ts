import { createTestServices } from '@test/createTestServices';

it('a search that is aborted while it waits does not scan the transcripts', async () => {
  const { services } = await createTestServices();
  const selectRows = jest.spyOn(services.database, 'selectRows');
  const controller = new AbortController();

  const abortedSearch = services.library.findLibraryMatches('cor', controller.signal);
  const latestSearch = services.library.findLibraryMatches('coral', new AbortController().signal);
  controller.abort();
  await Promise.allSettled([abortedSearch, latestSearch]);

  expect(selectRows.mock.calls.map(([, parameters]) => parameters)).toEqual([['coral']]);
});
