import type { Embryo, EmbryoReport } from '@ivf/domain/results/embryos';
import { gardnerGrade } from '@ivf/domain/results/grades';
import { type ReactNode, useState } from 'react';
import { Funnel, useEmbryoText } from '../../results/Funnel';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Line, Section, Stack } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { Empty } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Hint, Text } from '../../ui/Text';
import { gradeWording } from './grade-wording';
import { herResultWording } from './wording';

function Explanation({ embryo }: { embryo: Embryo }): ReactNode {
  const words = useWording(gradeWording);
  const grade = gardnerGrade(embryo);
  const parts = [
    grade && [grade.expansion, words.expansion[grade.expansion]],
    grade?.innerCells && [grade.innerCells, `${words.inner} ${words.innerCells[grade.innerCells]}`],
    grade?.outerCells && [grade.outerCells, `${words.outer} ${words.outerCells[grade.outerCells]}`],
  ];
  return (
    <>
      <Section>
        {parts.map(
          (part, index) =>
            part && (
              <Line key={index}>
                <Text size="title" colour="accent">
                  {part[0]}
                </Text>
                <Text style={{ flex: 1 }}>{part[1]}</Text>
              </Line>
            ),
        )}
        {!grade && embryo.grade !== null && <Empty text={words.otherScale} />}
        {embryo.genetics && (
          <Line>
            <Text>{words.genetics[embryo.genetics]}</Text>
          </Line>
        )}
      </Section>
      {embryo.grade !== null && <Hint>{words.noPrediction}</Hint>}
    </>
  );
}

export function Embryos({ title, report }: { title: string; report: EmbryoReport }): ReactNode {
  const words = useWording(herResultWording);
  const formats = useFormats('own');
  const describe = useEmbryoText();
  const [open, setOpen] = useState<Embryo | null>(null);
  return (
    <Stack gap="xs">
      <Section title={title}>
        <Funnel report={report} />
        <Fact label={words.comment} value={report.comment} />
        <Fact
          label={words.nextUpdate}
          value={report.nextUpdateOn && formats.date(report.nextUpdateOn)}
        />
        {report.embryos.map((embryo) => {
          const [name, about] = describe(embryo);
          return embryo.grade === null && embryo.genetics === null ? (
            <Fact key={name} label={name} value={about} />
          ) : (
            <LinkLine key={name} title={name} about={about} onPress={() => setOpen(embryo)} />
          );
        })}
      </Section>
      <Hint>{words.asOf(formats.moment(report.reportedAt))}</Hint>
      {open && (
        <Sheet title={describe(open)[0]} onClose={() => setOpen(null)}>
          <Explanation embryo={open} />
        </Sheet>
      )}
    </Stack>
  );
}
