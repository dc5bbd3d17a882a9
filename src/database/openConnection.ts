import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './types';

export function openConnection(): Promise<Connection> {
  return openDatabaseAsync('daymark.db');
}
