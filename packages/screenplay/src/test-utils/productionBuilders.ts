import {
  EMPTY_PRODUCTION_DATA,
  type BreakdownItem,
  type CoverageLine,
  type ProductionData,
  type Shot,
  type Take,
} from '../production/productionData';
import { createIdSequence } from './builders';

const createId = createIdSequence(8);

export function buildShot(fields: Partial<Shot> = {}): Shot {
  return {
    id: 'shot',
    sceneId: 'scene',
    code: '1',
    camera: 'A',
    lens: '',
    description: '',
    shootDate: '2027-01-08',
    preferredTakeId: null,
    ...fields,
  };
}

export function buildTake(fields: Partial<Take> = {}): Take {
  return {
    id: createId(),
    shotId: 'shot',
    number: 1,
    tcIn: null,
    tcOut: null,
    crossesMidnight: false,
    status: 'good',
    comment: '',
    cameraRoll: '',
    soundRoll: '',
    clipName: '',
    shootDate: '2027-01-08',
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

export function buildCoverageLine(fields: Partial<CoverageLine> = {}): CoverageLine {
  return {
    id: createId(),
    sceneId: 'scene',
    shotId: 'shot',
    color: '#B5402F',
    elementIds: [],
    offCameraElementIds: [],
    ...fields,
  };
}

export function buildBreakdownItem(fields: Partial<BreakdownItem> = {}): BreakdownItem {
  return {
    id: createId(),
    sceneId: 'scene',
    elementId: null,
    category: 'prop',
    label: 'key',
    ...fields,
  };
}

export function buildProductionData(fields: Partial<ProductionData> = {}): ProductionData {
  return { ...EMPTY_PRODUCTION_DATA, ...fields };
}
