import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { runCommand } from './childProcess';
import { DATA_DIRECTORY, PYTHON_PATH } from './paths';

const GRAPHS_DIRECTORY = path.join(DATA_DIRECTORY, 'road-graphs');
const GRAPH_NAME = 'region.osrm';

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

function runPython(...args: string[]): Promise<string[]> {
  return runCommand({ name: 'osrm', command: PYTHON_PATH, args });
}

async function buildGraph(
  extractPath: string,
  outputDirectory: string,
): Promise<void> {
  const [packageDirectory] = await runPython(
    '-c',
    'import osrm; print(osrm.__path__[0])',
  );
  // OSRM writes its output beside its input.
  const inputPath = path.join(outputDirectory, 'region.osm.pbf');
  await symlink(extractPath, inputPath);
  await runPython(
    ...['-m', 'osrm', 'extract', inputPath],
    `--profile=${packageDirectory}/share/profiles/car.lua`,
    // With the default of 1,000 nodes, a small extract has no main component.
    '--small-component-size=100',
  );
  await runPython(
    '-m',
    'osrm',
    'contract',
    path.join(outputDirectory, GRAPH_NAME),
  );
}

export async function getRoadGraphPath(extractPath: string): Promise<string> {
  return path.join(GRAPHS_DIRECTORY, await hashFile(extractPath), GRAPH_NAME);
}

export async function buildRoadGraphIfAbsent(
  extractPath: string,
  graphPath: string,
): Promise<void> {
  const graphDirectory = path.dirname(graphPath);
  if (existsSync(graphDirectory)) {
    return;
  }
  await mkdir(GRAPHS_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(`${graphDirectory}-`);
  try {
    await buildGraph(extractPath, buildDirectory);
    // A concurrent run may have finished the same graph first.
    if (!existsSync(graphDirectory)) {
      await rename(buildDirectory, graphDirectory);
    }
  } finally {
    await rm(buildDirectory, { recursive: true, force: true });
  }
}
