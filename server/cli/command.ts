import { Command, Help, type ParseOptionsResult } from 'commander';

/** A command that works when typed as its usage line shows it. */
export class DeskCommand extends Command {
  override createHelp(): Help {
    const needed = this.options.filter((option) => option.mandatory && option.defaultValue === undefined);
    const options = [...needed.map(({ flags }) => flags), '[options]'].join(' ');
    return Object.assign(super.createHelp(), {
      commandUsage: (command: Command) => new Help().commandUsage(command).replace('[options]', options),
    });
  }

  /** Commander gives a list every word up to the next option, so `--role technician EMAIL` would lose its argument. */
  override parseOptions(words: string[]): ParseOptionsResult {
    const rest = [...words];
    const split: string[] = [];
    for (let word = rest.shift(); word !== undefined; word = rest.shift()) {
      const choices = this.options.find(({ long, variadic }) => variadic && long === word)?.argChoices ?? [];
      const end = rest.findIndex((next) => !choices.includes(next));
      const chosen = rest.splice(0, end < 0 ? rest.length : end);
      split.push(...(chosen.length > 0 ? chosen.map((choice) => `${word}=${choice}`) : [word]));
    }
    return super.parseOptions(split);
  }
}
