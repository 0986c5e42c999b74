import type { ProductionData, Take } from './productionData';
import { upsertRecord } from './records';

/** Lists a shot's takes by number. */
export function listShotTakes(data: Pick<ProductionData, 'takes'>, shotId: string): Take[] {
  return data.takes
    .filter(take => take.shotId === shotId)
    .sort((first, second) => first.number - second.number);
}

export function isCircledTake(take: Take): boolean {
  return take.status === 'good';
}

export function saveTake(data: ProductionData, take: Take): ProductionData {
  return { ...data, takes: upsertRecord(data.takes, take) };
}

export function deleteTake(data: ProductionData, takeId: string): ProductionData {
  return {
    ...data,
    takes: data.takes.filter(take => take.id !== takeId),
    shots: data.shots.map(shot =>
      shot.preferredTakeId === takeId ? { ...shot, preferredTakeId: null } : shot,
    ),
  };
}

/** Makes `take` the one preferred take of its shot, or clears the star when it has it. */
export function togglePreferredTake(data: ProductionData, take: Take): ProductionData {
  const shots = data.shots.map(shot => {
    if (shot.id !== take.shotId) return shot;
    return { ...shot, preferredTakeId: shot.preferredTakeId === take.id ? null : take.id };
  });
  return { ...data, shots };
}
