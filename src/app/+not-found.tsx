import { MissingPage } from "@/components/shell/missing-page";

export default function NotFoundRoute() {
  return <MissingPage />;
}
