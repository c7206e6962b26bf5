import { areNamesEquivalent } from "../input";
import {
  compareMaterials,
  compareSessionsByRecency,
  isLive,
  listRecords,
  memoize,
} from "../records";
import type { Material, Partition, StudySession, Table, Tables } from "../records";

interface MaterialUsage {
  totalMinutes: number;
  sessionCount: number;
  lastSession: StudySession;
}

type UsageByMaterialId = Map<string, MaterialUsage>;

export interface MaterialSummary {
  readonly material: Material;
  readonly totalMinutes: number;
  /** A material with a session can be archived but not deleted. */
  readonly sessionCount: number;
  readonly lastSession: StudySession | null;
}

export interface RecentMaterial {
  readonly material: Material;
  readonly lastSession: StudySession;
}

const RECENT_MATERIAL_LIMIT = 6;

/** Includes deleted materials, to which a session from another device can still refer. */
export function selectMaterialsById(tables: Tables): ReadonlyMap<string, Material> {
  return indexMaterials(tables.material);
}

/** Active and archived materials with their totals, the most studied first. */
export function selectMaterialSummaries(tables: Tables): readonly MaterialSummary[] {
  return summarizeMaterials(tables.material, sumUsageByMaterialId(tables.studySession));
}

export function selectMaterialSummary(tables: Tables, id: string): MaterialSummary | undefined {
  return selectMaterialSummaries(tables).find(({ material }) => material.id === id);
}

/** Two offline devices can each add the name, and then an active material is preferred. */
export function selectMaterialByName(tables: Tables, name: string): Material | undefined {
  const matches = selectMaterialSummaries(tables)
    .map(({ material }) => material)
    .filter((material) => areNamesEquivalent(material.name, name));
  return matches.find(({ archived }) => !archived) ?? matches[0];
}

/** The summary for `id`, or that of the first active material if `id` is null or unknown. */
export function selectMaterialSummaryOrDefault(
  tables: Tables,
  id: string | null,
): MaterialSummary | undefined {
  const defaultId = selectActiveMaterials(tables)[0]?.id ?? "";
  return selectMaterialSummary(tables, id ?? defaultId) ?? selectMaterialSummary(tables, defaultId);
}

/** The materials that have a session: the most studied first, and the archived ones last. */
export function selectStudiedMaterials(tables: Tables): readonly Material[] {
  return listStudiedMaterials(selectMaterialSummaries(tables));
}

/** The materials that a picker offers: the last studied first, then the unused ones. */
export function selectActiveMaterials(tables: Tables): readonly Material[] {
  return listActiveMaterials(selectMaterialSummaries(tables));
}

/** The last studied active materials, each with its last session. */
export function selectRecentMaterials(tables: Tables): readonly RecentMaterial[] {
  return listRecentMaterials(selectMaterialSummaries(tables));
}

const indexMaterials = memoize(
  (materials: Table<Material>): Map<string, Material> =>
    new Map(listRecords(materials).map((material) => [material.id, material])),
);

const sumUsageByMaterialId = memoize((sessions: Table<StudySession>): UsageByMaterialId => {
  const usageById: UsageByMaterialId = new Map();
  for (const partition of Object.values(sessions)) {
    sumPartitionUsage(partition).forEach((usage) => addUsage(usageById, usage));
  }
  return usageById;
});

const sumPartitionUsage = memoize((partition: Partition<StudySession>): UsageByMaterialId => {
  const usageById: UsageByMaterialId = new Map();
  for (const session of partition.filter(isLive)) {
    addUsage(usageById, { totalMinutes: session.minutes, sessionCount: 1, lastSession: session });
  }
  return usageById;
});

function addUsage(usageById: UsageByMaterialId, usage: Readonly<MaterialUsage>): void {
  const { lastSession } = usage;
  const sum = usageById.get(lastSession.materialId);
  if (!sum) {
    usageById.set(lastSession.materialId, { ...usage });
    return;
  }
  sum.totalMinutes += usage.totalMinutes;
  sum.sessionCount += usage.sessionCount;
  if (compareSessionsByRecency(lastSession, sum.lastSession) < 0) sum.lastSession = lastSession;
}

const summarizeMaterials = memoize(
  (materials: Table<Material>, usageById: UsageByMaterialId): MaterialSummary[] =>
    listRecords(materials)
      .filter((material) => isLive(material) || usageById.has(material.id))
      .map((material) => ({
        // One device can delete a material while another logs a session for it.
        material: isLive(material) ? material : { ...material, archived: true },
        ...(usageById.get(material.id) ?? { totalMinutes: 0, sessionCount: 0, lastSession: null }),
      }))
      .sort(
        (left, right) =>
          right.totalMinutes - left.totalMinutes || compareMaterials(left.material, right.material),
      ),
);

const listStudiedMaterials = memoize((summaries: readonly MaterialSummary[]): Material[] =>
  summaries
    .filter(({ sessionCount }) => sessionCount > 0)
    .map(({ material }) => material)
    .sort((left, right) => Number(left.archived) - Number(right.archived)),
);

const listActiveMaterials = memoize((summaries: readonly MaterialSummary[]): Material[] => {
  const unusedSummaries = summaries.filter(({ lastSession }) => !lastSession);
  return [...sortByLastSession(summaries), ...unusedSummaries]
    .map(({ material }) => material)
    .filter((material) => !material.archived);
});

const listRecentMaterials = memoize((summaries: readonly MaterialSummary[]): RecentMaterial[] =>
  sortByLastSession(summaries)
    .filter(({ material }) => !material.archived)
    .slice(0, RECENT_MATERIAL_LIMIT),
);

/** Omits the materials that have no session. */
function sortByLastSession(summaries: readonly MaterialSummary[]): RecentMaterial[] {
  return summaries
    .flatMap(({ material, lastSession }) => (lastSession ? [{ material, lastSession }] : []))
    .sort((left, right) => compareSessionsByRecency(left.lastSession, right.lastSession));
}
