// A subcommand that takes a phone number as people type it.
import { readPhone } from '@nearby/core';
import { Command } from 'commander';

export const phoneCommand = <Options>(
  name: string,
  description: string,
  act: (phone: string, options: Options) => Promise<void>,
) =>
  new Command(name)
    .description(description)
    // The shell splits a number that is typed with spaces.
    .argument('<phone...>', 'its number, such as +1 201 555 0124')
    .option('--region <country>', 'the two-letter country of a number without +')
    .action((typed: string[], options: Options & { region?: string }) => {
      const reading = readPhone(typed.join(' '), options.region);
      if (!reading.ok) throw new Error(reading.message);
      return act(reading.e164, options);
    });
