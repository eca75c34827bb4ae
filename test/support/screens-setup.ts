import { View } from 'react-native';

import { NOW } from './records';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/test/stand-ins/datetimepicker'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));

if (process.env.GYLEBOOK_TEST_REPOSITORY === 'memory') {
  const { createMemoryRepository } = jest.requireActual('@/test/stand-ins/memory-repository');
  let repository;
  beforeEach(() => void (repository = createMemoryRepository()));
  jest.doMock('@/services/sqlite/sqlite-repository', () => ({
    createSqliteRepository: () => repository,
  }));
}

// The dropdown opens only once it knows where it is.
View.prototype.measureInWindow = (report) => report(16, 100, 358, 50);

let complaints: unknown[][];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => void complaints.push(words));
  }
});

// A test that expects a complaint gives console.error its own mock implementation.
afterEach(() => expect(complaints).toEqual([]));
