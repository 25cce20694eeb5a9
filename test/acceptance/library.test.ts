import { screen } from "@testing-library/react-native";

import { CATEGORY_LABELS } from "@/src/components/labels";
import { launchApp, openCategory, pressControl, searchFor } from "@/test/support/appDriver";

test.each(Object.values(CATEGORY_LABELS))(
  "1. $title lists items on a fresh install in flight mode",
  async ({ title }) => {
    const platform = await launchApp();

    await openCategory(title);

    expect(screen.getAllByTestId("item-row").length).toBeGreaterThanOrEqual(5);
    expect(platform.http.getJson).not.toHaveBeenCalled();
  },
);

test('9. searching for "nei hou" lists the items that contain nei5 hou2', async () => {
  await launchApp();
  await openCategory("Sentences");

  await searchFor("nei hou");

  const rows = screen.getAllByTestId("item-row");
  expect(rows[0]).toHaveTextContent(/你好/);
  rows.forEach((row) => expect(row).toHaveTextContent(/nei5 hou2/));
});

test("12. filtering Reduplication by ABAB lists only ABAB words", async () => {
  await launchApp();
  await openCategory("Reduplication");

  await pressControl("ABAB");

  const rows = screen.getAllByTestId("item-row");
  rows.forEach((row) => expect(row).toHaveAccessibleName(/^(.)(?!\1)(.)\1\2, /u));
});
