const cleanUps: (() => unknown)[] = [];

export function afterTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

export async function runCleanUps() {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
}
