import { Redirect, useLocalSearchParams } from "expo-router";

export default function DayRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <Redirect href={{ pathname: "/entry/[date]", params: { date } }} />;
}
