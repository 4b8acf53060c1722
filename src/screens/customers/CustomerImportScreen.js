import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroIcon } from '../../components/HeroIcon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeProvider';
import { formatCount } from '../../utils/text';
import { ImportCounts, ImportRows } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { useCustomerImport } from './hooks/useCustomerImport';
import { describeImportError } from './importMessages';

export function CustomerImportScreen({ navigation }) {
  const styles = useStyles();
  const { chooseFile, error, fileName, isStarting, isUploading, preview, progress, startImport } = useCustomerImport();
  const errorBanner = <Banner message={error && describeImportError(error)} />;

  function renderStep() {
    if (progress) {
      return <ImportProgress progress={progress} preview={preview} onDone={() => navigation.goBack()} />;
    }
    if (preview) {
      return (
        <>
          <ImportCounts fileName={fileName} preview={preview} />
          {errorBanner}
          {preview.newRowCount > 0 && (
            <Button
              label={`Import ${formatCount(preview.newRowCount, 'customer')}`}
              isBusy={isStarting}
              onPress={startImport}
            />
          )}
          <Button label="Choose another file" variant="secondary" disabled={isStarting} onPress={chooseFile} />
          <ImportRows preview={preview} />
        </>
      );
    }
    return (
      <>
        <View style={styles.introduction}>
          <HeroIcon icon={FileSpreadsheet} />
          <Text color="textSecondary" isCentered>
            Save your spreadsheet as CSV UTF-8. You&apos;ll see a preview before anyone is added.
          </Text>
        </View>
        {errorBanner}
        <Button
          label={isUploading ? 'Checking the file…' : 'Choose a file'}
          isBusy={isUploading}
          onPress={chooseFile}
        />
        <Section title="Column headings" footer="People who are already in Foyer are skipped.">
          <Card>
            <ListRow title="Name" subtitle="Required. First name and Last name also work." />
            <ListRow title="Phone" subtitle="A local number, or + and a country code." />
            <ListRow title="Tags, Notes, Instagram, Opted out" subtitle="Optional. Other columns are left out." />
          </Card>
        </Section>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Import customers" />
      <ScrollContent>{renderStep()}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
