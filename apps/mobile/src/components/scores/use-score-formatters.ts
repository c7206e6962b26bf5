import { getScoreRange, type ScaledTest, type TestIdentity } from "@fukuro/core/scores";
import { useTranslation } from "react-i18next";

import { useFormatters } from "~/hooks/use-formatters";

const BAND_STEP = 0.5;

/** Each example is English. */
interface ScoreFormatters {
  /** "EIKEN", "TOEFL iBT (1–6)", or a custom test's name */
  formatTestName: (test: TestIdentity) => string;
  /** "1,980", or "7.0" for a band score */
  formatScore: (test: ScaledTest, score: number) => string;
  /** "10–990" */
  formatScoreRange: (test: ScaledTest) => string;
  /** "TOEIC L&R 715" */
  formatResult: (result: TestIdentity & { score: number }) => string;
}

export function useScoreFormatters(): ScoreFormatters {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatScore(test: ScaledTest, score: number): string {
    return getScoreRange(test).step === BAND_STEP ? score.toFixed(1) : formatNumber(score);
  }

  function formatScoreRange(test: ScaledTest): string {
    const { min, max } = getScoreRange(test);
    return t("scores.range", { min: formatNumber(min), max: formatNumber(max) });
  }

  function formatTestName(test: TestIdentity): string {
    const name = test.customName ?? t(`scores.tests.${test.testType}`);
    if (!test.scoreScale) return name;
    return t("scores.scaledTest", { test: name, range: formatScoreRange(test) });
  }

  return {
    formatTestName,
    formatScore,
    formatScoreRange,
    formatResult: (result) => `${formatTestName(result)} ${formatScore(result, result.score)}`,
  };
}
