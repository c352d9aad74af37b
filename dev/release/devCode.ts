const DEV_CODE =
  /^(dev|test|__tests__)\/|(^|\/)node_modules\/react-native-web\//;

/** `files` are a release bundle's sources, relative to the project's root. */
export function assertNoDevCode(bundleName: string, files: string[]): void {
  const found = files.filter(file => DEV_CODE.test(file));
  if (found.length > 0) {
    throw new Error(
      `The ${bundleName} bundle holds development code: ${found.join(', ')}`,
    );
  }
}
