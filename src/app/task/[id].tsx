import { MissingPage } from "@/components/shell/missing-page";

export default function TaskRoute() {
  return <MissingPage />;
}
