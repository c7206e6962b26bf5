import { getScoreRange, SCORE_SCALES, TEST_TYPES, type TestFormValues } from "@fukuro/core/scores";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "~/components/ui/chip";
import { ChipGroup } from "~/components/ui/chip-group";
import { Field } from "~/components/ui/field";
import { Text } from "~/components/ui/text";
import { TextField } from "~/components/ui/text-field";
import { useFormatters } from "~/hooks/use-formatters";

import { CustomTestNameField } from "./custom-test-name-field";
import { useScoreFormatters } from "./use-score-formatters";

type ScoreFieldName = "score" | "targetScore";

interface TestScoreFieldsProps {
  scoreField: ScoreFieldName;
  scoreLabel: string;
}

/** A test and a score in its range, inside the `FormProvider` of a score or an exam target. */
export function TestScoreFields({ scoreField, scoreLabel }: TestScoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatScoreRange } = useScoreFormatters();
  const { control } = useFormContext<TestFormValues & Record<ScoreFieldName, string>>();
  // The test decides which scores are valid, so a change of test checks the score again.
  const rules = { deps: [scoreField] };
  const { field: typeField } = useController({ control, name: "testType", rules });
  const { field: scaleField } = useController({ control, name: "scoreScale", rules });
  const test = { testType: typeField.value, scoreScale: scaleField.value };
  const { min, max, step } = getScoreRange(test);

  return (
    <>
      <Field label={t("scores.form.test")}>
        <ChipGroup>
          {TEST_TYPES.map((testType) => (
            <Chip
              key={testType}
              label={t(`scores.tests.${testType}`)}
              isSelected={testType === test.testType}
              onPress={() => typeField.onChange(testType)}
            />
          ))}
        </ChipGroup>
        {test.testType === "EIKEN" && (
          <Text variant="secondary" color="foregroundMuted">
            {t("scores.form.eikenHint")}
          </Text>
        )}
      </Field>
      {test.testType === "TOEFL iBT" && (
        <Field label={t("scores.form.scale")}>
          <ChipGroup>
            {SCORE_SCALES.map((scoreScale) => (
              <Chip
                key={scoreScale}
                label={t(`scores.form.scales.${scoreScale}`, {
                  range: formatScoreRange({ ...test, scoreScale }),
                })}
                isSelected={scoreScale === test.scoreScale}
                onPress={() => scaleField.onChange(scoreScale)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {test.testType === "other" && <CustomTestNameField />}
      <TextField
        control={control}
        name={scoreField}
        label={scoreLabel}
        variant="hero"
        placeholder={formatScoreRange(test)}
        inputMode={Number.isInteger(step) ? "numeric" : "decimal"}
        enterKeyHint="done"
        messageValues={{ min: formatNumber(min), max: formatNumber(max), step: formatNumber(step) }}
      />
    </>
  );
}
