// `nearby places`.
import type { Command } from 'commander';
import type { Task } from './task';

export const placesTask: Task<object, null> = async () => null;

export const addPlacesCommand: (program: Command) => void = () => {};
