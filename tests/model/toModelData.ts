function toModelTest({ id, takenAt, count, completedFullTime, usedHands }) {
  return { id, takenAtMs: Date.parse(takenAt), count, isFullLength: completedFullTime, usedHands };
}

function toModelPlan({ id, baselineTestId, retestId, startLevel, status, days }) {
  return {
    id,
    baselineId: baselineTestId,
    retestId,
    startLevel,
    status,
    days: days.map((day) => ({ date: day.completedOn, status: day.status, stands: day.repsDone })),
  };
}

/** Converts the app's `UserData` to the model's shape, for comparison. */
export function toModelData({ settings, tests, plans, resultDraft, sessionDraft }) {
  return {
    profile: { birthYear: settings.birthYear, sex: settings.sex },
    textScale: settings.textScale,
    tests: tests.map(toModelTest),
    plans: plans.map(toModelPlan),
    resultDraft: resultDraft && {
      test: toModelTest(resultDraft),
      date: resultDraft.startedOn,
      retestPlanId: resultDraft.retestPlanId,
    },
    session: sessionDraft && {
      date: sessionDraft.startedOn,
      setCount: sessionDraft.sets,
      target: sessionDraft.repsPerSet,
      stands: sessionDraft.repsDone,
      activeAtMs: Date.parse(sessionDraft.lastActiveAt),
    },
  };
}
