import { features } from '../features';
import type { Services } from '../platform/feature';
import { Refusal } from '../platform/refusal';
import { createServices, openDatabase } from '../platform/services';
import { readSettings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { asSystem, type Work } from '../platform/work';

/** Runs a command's one transaction, and prints what it returns once that has committed. */
export async function asOperator(
  task: (work: Work, services: Services) => Promise<string>,
): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  try {
    const services = await createServices(settings, database, features);
    console.log(await asSystem(services, (work) => task(work, services)));
  } catch (failure) {
    throw failure instanceof Refusal ? new StartError(failure.reply.detail) : failure;
  } finally {
    await database.close();
  }
}
