import type { ReactNode } from "react";

import { Checkable } from "./checkable";
import { RowWords, rowStyles } from "./row";

type Props = {
  title: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  trailing?: ReactNode;
};

/** A row that is a checkbox as a whole. */
export function CheckRow({ title, detail, checked, onChange, trailing }: Props) {
  return (
    <Checkable
      label={detail === undefined ? title : `${title}, ${detail}`}
      checked={checked}
      onChange={onChange}
      style={rowStyles.row}
    >
      <RowWords title={title} detail={detail} />
      {trailing}
    </Checkable>
  );
}
