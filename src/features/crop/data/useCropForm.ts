import { useState } from 'react';

import { cropAreaSchema, type CropArea, type Margins } from '../../../core/geometry/cropArea';
import { parseLength, type LengthUnit } from '../../../core/geometry/lengthUnits';
import type { Size } from '../../../core/geometry/shapes';
import { useRuntime } from '../../../hooks/useRuntime';

export type LengthName = keyof Margins | keyof Size;

interface TypedLength {
  text: string;
  error?: 'invalidLength' | 'lengthOutOfRange';
}

export interface CropForm {
  /** Holds the last valid value of each length. */
  area: CropArea;
  unit: LengthUnit;
  /** What the user typed since the frame or the unit last changed. */
  typedLengths: Partial<Record<LengthName, TypedLength>>;
  isValid: boolean;
  setArea: (area: CropArea) => void;
  setUnit: (unit: LengthUnit) => void;
  typeLength: (name: LengthName, text: string) => void;
}

export function useCropForm(): CropForm {
  const { regionCode } = useRuntime().services.systemSettings.getLocale();
  const [unit, setUnit] = useState<LengthUnit>(regionCode === 'US' ? 'in' : 'mm');
  const [area, setArea] = useState(() => cropAreaSchema.parse({}));
  const [typedLengths, setTypedLengths] = useState<CropForm['typedLengths']>({});

  function typeLength(name: LengthName, text: string): void {
    const points = text.trim() === '' ? 0 : parseLength(text, unit);
    const group = name === 'width' || name === 'height' ? 'pageSize' : 'margins';
    const { data } = cropAreaSchema.safeParse({
      ...area,
      [group]: { ...area[group], [name]: points ?? Number.NaN },
    });
    const error = points === undefined ? 'invalidLength' : 'lengthOutOfRange';
    setArea(data ?? area);
    setTypedLengths({ ...typedLengths, [name]: data ? { text } : { text, error } });
  }

  return {
    area,
    unit,
    typedLengths,
    isValid: Object.values(typedLengths).every(({ error }) => error === undefined),
    typeLength,
    setArea: (newArea) => {
      setArea(newArea);
      setTypedLengths({});
    },
    setUnit: (newUnit) => {
      setUnit(newUnit);
      setTypedLengths({});
    },
  };
}
