// `nearby moderator`.
import type { Command } from 'commander';
import type { Task } from './task';

export const moderatorTask: Task<object, null> = async () => null;

export const addModeratorCommand: (program: Command) => void = () => {};
