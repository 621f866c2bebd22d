import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { limits } from '../services/limits';
import type { FridgeItem } from '../services/types';
import {
  FRIDGE_CATEGORIES,
  getItemDefaults,
  getQuantityScale,
  type FridgeItemFields,
} from '../utils/fridgeItems';
import { formatInteger, parseNumber, toAmountInput } from '../utils/quantities';
import { normalizeText } from '../utils/text';
import { createTextSchema } from '../utils/textSchema';
import { useLanguage } from './useLanguage';
import { useLexicon } from './useLexicon';

const { name: nameLimit, quantity: quantityLimit } = limits.FridgeItemRequest;

type FormValues = Omit<FridgeItemFields, 'quantity'> & { quantity: string };

export type FridgeItemForm = ReturnType<typeof useFridgeItemForm>;

/** The rules for the name of a food that the user types. */
export function createFoodNameSchema(t: TFunction) {
  return createTextSchema(t, nameLimit.maxLength)
    .transform(name => name.normalize('NFC').trim())
    .test(
      'visible',
      t('fridge.form.nameMissing'),
      name => normalizeText(name) !== '',
    );
}

function createSchema(t: TFunction) {
  const max = quantityLimit.maximum;
  return object({
    name: createFoodNameSchema(t),
    quantity: string()
      .defined()
      .test(
        'range',
        t('fridge.form.quantityInvalid', { max: formatInteger(max) }),
        text => (parseNumber(text) ?? Infinity) <= max,
      ),
    unit: string().defined(),
    category: string().oneOf(FRIDGE_CATEGORIES).defined(),
    expiresOn: string().nullable().defined(),
  });
}

function toQuantityText(quantity: number): string {
  return toAmountInput({ amount: quantity });
}

/** Edits `item`, or a new item named `initialName`. A new item's untouched fields follow the food that is named. */
export function useFridgeItemForm(
  item: FridgeItem | undefined,
  initialName: string,
) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const language = useLanguage();

  function createValues(name: string): FormValues {
    const { category, quantity, unit } =
      item ?? getItemDefaults(lexicon.findFood(name), lexicon, language);
    const expiresOn = item?.expiresOn ?? null;
    return {
      name,
      category,
      unit,
      expiresOn,
      quantity: toQuantityText(quantity),
    };
  }

  const form = useForm<FormValues>({
    defaultValues: createValues(item?.name ?? initialName),
    resolver: yupResolver(createSchema(t)),
  });
  const values = form.watch();
  const canAutofill = (field: keyof FormValues) =>
    !item && !form.getFieldState(field).isTouched;

  function changeField<Field extends keyof FormValues>(
    field: Field,
    value: FormValues[Field],
  ): void {
    form.setValue<keyof FormValues>(field, value, {
      shouldDirty: true,
      shouldTouch: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  function autofillQuantity(): void {
    if (canAutofill('quantity')) {
      const { initial } = getQuantityScale(form.getValues('unit'), lexicon);
      form.setValue('quantity', toQuantityText(initial));
    }
  }

  return {
    control: form.control,
    values,
    isDirty: form.formState.isDirty,
    changeField,
    changeName(name: string): void {
      changeField('name', name);
      const defaults = createValues(name);
      (['category', 'unit'] as const)
        .filter(canAutofill)
        .forEach(field => form.setValue(field, defaults[field]));
      autofillQuantity();
    },
    changeUnit(unit: string): void {
      changeField('unit', unit);
      autofillQuantity();
    },
    stepQuantity(direction: 1 | -1): void {
      const { step } = getQuantityScale(values.unit, lexicon);
      const quantity = (parseNumber(values.quantity) ?? 0) + direction * step;
      changeField('quantity', toQuantityText(Math.max(0, quantity)));
    },
    startNextItem(): void {
      form.reset(createValues(''));
    },
    /** Calls `onValid` with the item's fields, or shows the errors. */
    submitForm: (onValid: (fields: FridgeItemFields) => Promise<void>) =>
      form.handleSubmit(({ quantity, ...fields }) =>
        onValid({ ...fields, quantity: parseNumber(quantity) ?? 0 }),
      )(),
  };
}
