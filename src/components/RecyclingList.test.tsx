import { act, render, screen } from "@testing-library/react-native"
import { Text, View } from "react-native"
import { RecyclingList } from "./RecyclingList"

function NameList({ names }: { names: string[] }) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
}

it("ignores a row's layout event that arrives after the row was removed", () => {
  jest.useFakeTimers()
  render(<NameList names={["Ana", "Eva"]} />)
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .filter(({ props }) => props.index === 1)[0].props
  screen.rerender(<NameList names={["Ana"]} />)
  expect(() =>
    act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 44 } } })),
  ).not.toThrow()
})
