import { createTestServices, type TestServices } from './createTestServices';

/** Both launches share one SQL connection, so the next one starts only after the previous one's migrations. */
export async function relaunchServices(previousLaunch: TestServices): Promise<TestServices> {
  await previousLaunch.services.database.selectRows('SELECT 1', []);
  return createTestServices(previousLaunch);
}
