import type { AppDriver } from './AppDriver';
import { getCenter, startTouch } from './touch';

/** Starts a selection in the Library with a long press. */
export async function selectDocument(app: AppDriver, title: string): Promise<void> {
  const touch = await startTouch(app.page, await getCenter(app.getByRole('button', title)));
  await app.getByText('1 selected').waitFor();
  await touch.release();
}
