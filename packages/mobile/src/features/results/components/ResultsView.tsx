import type { ReactNode } from "react";
import { GoHome } from "@/components/navigation/GoHome";
import { LEAVE_NOW } from "@/lib/journey/searchTime";
import { useSearch } from "@/store/searchStore";
import { Results } from "./Results";

export function ResultsView(): ReactNode {
  const { origin, destination } = useSearch();
  if (!origin || !destination) return <GoHome />;
  return <Results origin={origin} destination={destination} time={LEAVE_NOW} />;
}
