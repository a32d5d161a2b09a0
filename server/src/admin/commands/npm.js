export const IS_NPM_SCRIPT = process.env.npm_lifecycle_event === 'admin';

function listFlags(command) {
  return [
    ...command.options.flatMap(({long, short}) =>
      short ? [long, short] : long,
    ),
    ...command.commands.flatMap(listFlags),
  ];
}

function isConsumedByNpm(flag) {
  const name = flag.replace(/^-+/, '').replaceAll('-', '_');
  // npm 11 reads --to as an abbreviation of its own --token-description.
  const configNames = name === 'to' ? [name, 'token_description'] : [name];
  return configNames.some(
    configName => `npm_config_${configName}` in process.env,
  );
}

/**
 * npm removes each option that precedes `--` from the script's arguments and
 * sets an npm_config_* variable, so an import with `--dry-run` would write.
 */
export function assertOptionsForwarded(program) {
  const consumedFlag = listFlags(program).find(isConsumedByNpm);
  if (IS_NPM_SCRIPT && consumedFlag) {
    throw new Error(
      `npm read ${consumedFlag} as its own option, so nothing was run. Put "--" before the command: npm run admin -- <command> ${consumedFlag}`,
    );
  }
}
