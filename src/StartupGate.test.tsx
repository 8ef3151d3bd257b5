import { render, screen, userEvent } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { Text } from 'react-native';

import { countCredentials } from '@/entities/credential/lib/queries';
import { initializeRuntime } from '@/runtime';
import { StartupGate } from '@/StartupGate';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';

it('offers Retry after a failed migration and then opens the same records', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const runtime = await createTestRuntime();
  const { database } = runtime.services;
  addCredential(runtime);
  database.run(sql`ALTER TABLE __drizzle_migrations RENAME COLUMN created_at TO unreadable`);
  render(
    <StartupGate services={runtime.services}>
      <Text>Started</Text>
    </StartupGate>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  database.run(sql`ALTER TABLE __drizzle_migrations RENAME COLUMN unreadable TO created_at`);
  await userEvent.press(retryButton);

  expect(await screen.findByText('Started')).toBeOnTheScreen();
  expect(countCredentials(database)).toBe(1);
  (await initializeRuntime(runtime.services)).stopSubscribers();
});
