import { MissingPage } from "@/components/shell/missing-page";

export default function EventRoute() {
  return <MissingPage />;
}
