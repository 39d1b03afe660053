// `nearby backup`.
import type { Command } from 'commander';
import type { Task } from './task';

export const backupTask: Task<object, null> = async () => null;

export const addBackupCommand: (program: Command) => void = () => {};
