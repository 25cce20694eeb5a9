import { screen } from "@testing-library/react-native";

import { launchApp, openCategory, pressControl } from "@/test/support/appDriver";
import { loadBuiltItem } from "@/test/support/builtContent";

test("5. a starred article is listed in Favourites, and unstarring it removes it", async () => {
  const { title, english } = await loadBuiltItem({ category: "article" });
  await launchApp();
  await openCategory("Articles");
  await pressControl(`Favourite: ${english}`);
  await pressControl("Back");

  await pressControl("Favourites");
  expect(screen.getByTestId("item-row")).toHaveTextContent(title, { exact: false });

  await pressControl(`Favourite: ${english}`);
  expect(screen.queryByTestId("item-row")).toBeNull();
  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});
